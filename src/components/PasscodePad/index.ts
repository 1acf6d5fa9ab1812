export {type PasscodeMessage, PasscodePad} from './PasscodePad';
