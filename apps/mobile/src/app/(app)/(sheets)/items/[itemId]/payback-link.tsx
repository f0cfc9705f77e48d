export { PaybackLinkScreen as default } from '../../../../../features/paybackLink/PaybackLinkScreen';
