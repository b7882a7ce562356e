import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { InlineError } from './InlineError';

test('announces its message to screen readers', () => {
    render(<InlineError message="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
