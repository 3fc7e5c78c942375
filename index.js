import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {ActionSheetHost, createNativeServices} from './services/native';

// This registers Notifee's background handler, so it must run at module scope:
// Android delivers background events without rendering a component.
const services = createNativeServices();

function Root() {
  return (
    <ActionSheetHost>
      <App services={services} />
    </ActionSheetHost>
  );
}

AppRegistry.registerComponent(appName, () => Root);
