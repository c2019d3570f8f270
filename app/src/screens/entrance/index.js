import { lazyScreens } from './lazyScreens';

export { WelcomeScreen } from './WelcomeScreen';

// The forms bring zod, the form library and the phone numbering plans, which Welcome does without.
const lazyScreen = lazyScreens(() => import('./forms'));

export const CodeScreen = lazyScreen('CodeScreen');
export const InvitedScreen = lazyScreen('InvitedScreen');
export const RoleChoiceScreen = lazyScreen('RoleChoiceScreen');
export const SignInScreen = lazyScreen('SignInScreen');
export const SignUpScreen = lazyScreen('SignUpScreen');
