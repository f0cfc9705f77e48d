export { EmailScreen as default } from '../../features/emailSignIn/EmailScreen';
