import {replyTo} from '../../src/protocol/requests';
import {runChecks} from './checker';
import {linkToApp, type AppCommand} from './host/app';
import {openHiddenPage} from './host/hiddenPage';
import {Presenter} from './host/Presenter';
import {setPageWidth} from './host/stage';

const app = linkToApp(obey);
let presenter = new Presenter(app, '');

function obey(command: AppCommand): unknown {
  const site = presenter;
  switch (command.type) {
    case 'site':
      presenter = new Presenter(app, command.dialogKey, command.storage);
      return site.close();
    case 'files':
      return site.files.change(command);
    case 'prepare':
      return replyTo(command, () => site.prepare(command.path)).then(app.send);
    case 'render':
      return site.render(command);
    case 'view':
      setPageWidth(command.width);
      return site.inspect(command.inspecting);
    case 'evaluate':
      return site.evaluate(command.code);
    case 'check':
      return replyTo(command, () =>
        runChecks(command.checks, options => openHiddenPage(site, options)),
      ).then(app.send);
    case 'rest':
      return site.rest();
    case 'clear':
      return site.clear();
    case 'ping':
      return site.beat();
  }
}

app.send({type: 'ready'});
