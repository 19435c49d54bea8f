import { phoneAdapters } from './modules/phone';
import { startApp } from './src/startApp';

startApp(phoneAdapters);
