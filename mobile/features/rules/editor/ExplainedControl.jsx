import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

/** An explanation beside a control. The control moves below it on a narrow screen. */
export function ExplainedControl({ title, explanation, children }) {
    return (
        <Row isWrapping justify="center">
            <Column gap={1} style={styles.texts}>
                {title && <Text variant="subtitle">{title}</Text>}
                <Text variant="caption">{explanation}</Text>
            </Column>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
