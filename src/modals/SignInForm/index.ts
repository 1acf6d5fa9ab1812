export {CodeStep} from './CodeStep';
export {SignInForm} from './SignInForm';
export {getSignInErrorMessage} from './messages';
export {
  type CodeRequest,
  type SentCode,
  useCodeRequest,
} from './useCodeRequest';
