export { MakeThermostatScreen as default } from '../../../../features/climate/settings/MakeThermostatScreen';
