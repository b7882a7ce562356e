import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

export function ListGroup({ style, children, ...cardProps }) {
    const rows = Children.toArray(children);
    if (rows.length === 0) {
        return null;
    }
    return (
        <Card style={[styles.group, style]} {...cardProps}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: 0, paddingVertical: 0 },
});
