export { ThermostatListScreen as default } from '../../../../features/climate/ThermostatListScreen';
