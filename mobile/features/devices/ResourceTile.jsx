import { hasCapability } from '@ingle/domain/resources';
import { memo } from 'react';
import { useResource } from '../../hooks/useResource';
import { ThermostatTile } from '../climate/ThermostatTile';
import { DeviceTile } from './DeviceTile';

/** Subscribes to one resource, so that a report renders no other tile. */
export const ResourceTile = memo(function ResourceTile({ resourceId }) {
    const resource = useResource(resourceId);
    if (!resource) {
        return null;
    }
    return hasCapability(resource, 'thermostat') ? (
        <ThermostatTile resourceId={resourceId} />
    ) : (
        <DeviceTile resource={resource} />
    );
});
