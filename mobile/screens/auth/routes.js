import { CreateAccountScreen } from './CreateAccountScreen.js';
import { NewPasswordScreen } from './NewPasswordScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, title: 'Welcome', options: { headerShown: false } },
  { name: 'CreateAccount', component: CreateAccountScreen, title: 'New account' },
  { name: 'SignIn', component: SignInScreen, title: 'Welcome back' },
  { name: 'ResetPassword', component: ResetPasswordScreen, title: 'Reset password' },
  { name: 'NewPassword', component: NewPasswordScreen, title: 'Check your email' },
];
