export { PersonPaymentScreen as default } from '../../../features/people/PersonPaymentScreen';
