export { reminders } from '@/release/reminders';
