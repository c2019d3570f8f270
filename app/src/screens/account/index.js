export { AccountScreen } from './AccountScreen';
export { CreditsScreen } from './CreditsScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { PasswordScreen } from './PasswordScreen';
export { SignInOffer } from './SignInOffer';
