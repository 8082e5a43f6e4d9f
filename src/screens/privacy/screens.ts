export { default as ChangeAddress } from './ChangeAddressScreen';
export { default as UndoAddressChange } from './UndoAddressChangeScreen';
export { default as ChangePassword } from './ChangePasswordScreen';
export { default as DeleteAccount } from './DeleteAccountScreen';
