export { SignInNavigator as default } from '../../features/navigation/SignInNavigator';
