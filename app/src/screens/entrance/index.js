export { CodeScreen } from './CodeScreen';
export { RoleChoiceScreen } from './RoleChoiceScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
