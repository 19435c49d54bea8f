export { MessagingScreen as default } from '@/components/messaging/MessagingScreen';
