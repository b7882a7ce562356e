export { RuleEditorScreen as default } from '../../../../features/rules/editor/RuleEditorScreen';
