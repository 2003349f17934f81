import type { Task } from './records';
import { normalizeSearchText } from './search';

/** Has no deadline: notice periods depend on the contract and the country. */
export interface TaskTemplate extends Pick<Task, 'title' | 'category'> {
  description: string;
}

export const TASK_TEMPLATES: readonly TaskTemplate[] = [
  {
    category: 'home',
    title: 'Give notice to the landlord',
    description: 'Keep a copy and the date',
  },
  {
    category: 'home',
    title: 'Rental deposit',
    description: 'Track payments and deductions',
  },
  {
    category: 'home',
    title: 'Hand back the keys',
    description: 'Every set, fob and remote',
  },
  {
    category: 'home',
    title: 'Final inspection',
    description: 'Photograph each room',
  },
  {
    category: 'home',
    title: 'Final cleaning and repairs',
    description: 'Keep the receipts',
  },
  {
    category: 'utility',
    title: 'Final meter readings',
    description: 'Photograph each meter',
  },
  {
    category: 'utility',
    title: 'Close the electricity account',
    description: 'Ask for the final bill',
  },
  {
    category: 'utility',
    title: 'Close the gas or heating account',
    description: 'Check for credit or a deposit',
  },
  {
    category: 'utility',
    title: 'Close the water account',
    description: 'Give your last day',
  },
  {
    category: 'internet',
    title: 'Cancel home internet',
    description: 'Note the confirmation number',
  },
  {
    category: 'internet',
    title: 'Return the router',
    description: 'Keep the proof of postage',
  },
  {
    category: 'internet',
    title: 'Cancel or move the mobile plan',
    description: 'Decide whether to keep your number',
  },
  {
    category: 'membership',
    title: 'Cancel the gym',
    description: 'Return the card or locker key',
  },
  {
    category: 'membership',
    title: 'Cancel the transport pass',
    description: 'Ask about unused months',
  },
  {
    category: 'membership',
    title: 'Cancel TV and subscriptions',
    description: 'Licences, papers and deliveries',
  },
  {
    category: 'other',
    title: 'Set up mail forwarding',
    description: 'So final bills reach you',
  },
  {
    category: 'other',
    title: 'Cancel or move insurance',
    description: 'Home, contents and liability',
  },
  {
    category: 'other',
    title: 'Tell the local authority',
    description: 'Registration and local taxes',
  },
  {
    category: 'other',
    title: 'Give the bank your new address',
    description: 'Refunds need an open account',
  },
  {
    category: 'other',
    title: 'Return the parking permit',
    description: 'Or end the garage rental',
  },
];

/** Returns the templates whose title one of tasks already has. */
export function findAddedTemplates(tasks: readonly Task[]): TaskTemplate[] {
  const titles = new Set(tasks.map(({ title }) => normalizeSearchText(title)));
  return TASK_TEMPLATES.filter(({ title }) =>
    titles.has(normalizeSearchText(title)),
  );
}
