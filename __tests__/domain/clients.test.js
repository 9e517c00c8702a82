import {getClientSearchTexts} from '../../src/domain/clients';
import {createSearch} from '../../src/utils/search';

describe('client search', () => {
  const cafe = {
    name: 'Café Sample',
    email: 'office@example.com',
    phone: '020 7946 0321',
  };
  const elmHouse = {name: 'Elm House', email: null, phone: null};
  const searchClients = createSearch([cafe, elmHouse], getClientSearchTexts);

  test.each(['cafe', 'OFFICE@', '7946 0321', '02079460321'])(
    'finds a client by "%s"',
    query => {
      expect(searchClients(query)).toEqual([cafe]);
    },
  );
});
