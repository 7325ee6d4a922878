import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { phoneServices } from './phone';
import { push } from './phone/push';
import { signIn } from './phone/signIn';
import { VillageApp } from './VillageApp';

const services = { ...phoneServices(Constants.expoConfig.extra.apiUrl), signIn, push };

registerRootComponent(() => <VillageApp services={services} />);
