export { NotesScreen, PaypalScreen } from './FieldScreens';
export { FleetScreen } from './FleetScreen';
export { InviteScreen } from './InviteScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { VehicleScreen } from './VehicleScreen';
