export { BaseScreen } from './BaseScreen';
export { LanguagesScreen, NotesScreen, PaypalScreen } from './FieldScreens';
export { FleetScreen } from './FleetScreen';
export { InviteScreen } from './InviteScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { RatesScreen } from './RatesScreen';
export { VehicleScreen } from './VehicleScreen';
