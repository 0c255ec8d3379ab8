import './src/device/polyfills';

import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {defineLocationTask} from './src/device/location/task';
import {lazyServices} from './src/device/services';
import {App} from './src/ui/App';

const getServices = lazyServices();

// At module level, because the OS can wake the task with no screen at all.
defineLocationTask(getServices);

registerRootComponent(() => createElement(App, {getServices}));
