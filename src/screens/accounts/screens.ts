export { default as SignUp } from './SignUpScreen';
export { default as SignIn } from './SignInScreen';
export { default as CodeSignIn } from './CodeSignInScreen';
