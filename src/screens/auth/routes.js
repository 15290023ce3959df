import { CodeScreen } from './CodeScreen';
import { SignInScreen } from './SignInScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
];
