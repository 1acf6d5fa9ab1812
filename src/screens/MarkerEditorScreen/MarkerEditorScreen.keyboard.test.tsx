import {Keyboard} from 'react-native';

import {fillField, pressButton} from '../../../test/interactions';
import {openNewMarkerEditor} from '../../../test/markerEditor';

it.each(['Adjust position', 'Icon and colour', 'Add photos', 'Close'])(
  'dismisses the keyboard when %s opens an overlay',
  async buttonName => {
    await openNewMarkerEditor();
    await fillField('Title', 'Kiosk');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(buttonName);

    expect(dismissKeyboard).toHaveBeenCalled();
  },
);
