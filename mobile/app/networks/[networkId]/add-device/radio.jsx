export { InclusionScreen as default } from '../../../../features/inclusion/InclusionScreen';
