export {PasscodePrompt} from './PasscodePrompt';
