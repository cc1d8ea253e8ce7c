// NativeWind reads the configuration of the working directory, which is this one during an export.
export { default } from '../tailwind.config';
