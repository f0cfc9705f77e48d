export { PaymentMethodsSheet as default } from '../../../../features/settings/PaymentMethodsSheet';
