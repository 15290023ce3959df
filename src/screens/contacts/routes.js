import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactFormScreen } from './ContactFormScreen';
import { ContactsScreen } from './ContactsScreen';
import { ScanCardScreen } from './ScanCardScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Contacts', component: ContactsScreen },
  { name: 'ContactDetail', component: ContactDetailScreen },
  { name: 'ContactForm', component: ContactFormScreen },
  { name: 'ScanCard', component: ScanCardScreen },
];
