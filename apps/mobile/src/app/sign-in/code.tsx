export { CodeScreen as default } from '../../features/emailSignIn/CodeScreen';
