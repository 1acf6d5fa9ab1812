export {ForgotPasscodeButton} from './ForgotPasscodeButton';
export {PasscodeRecovery} from './PasscodeRecovery';
