import { lazyScreens } from './lazyScreens';

export { WelcomeScreen } from './WelcomeScreen';

// The forms bring zod, the form library and the phone numbering plans, which Welcome does without.
const lazyScreen = lazyScreens(() => import('./forms'));

export const CodeScreen = lazyScreen((forms) => forms.CodeScreen);
export const InvitedScreen = lazyScreen((forms) => forms.InvitedScreen);
export const RoleChoiceScreen = lazyScreen((forms) => forms.RoleChoiceScreen);
export const SignInScreen = lazyScreen((forms) => forms.SignInScreen);
export const SignUpScreen = lazyScreen((forms) => forms.SignUpScreen);
