export {PasscodeSetupScreen} from './PasscodeSetupScreen';
