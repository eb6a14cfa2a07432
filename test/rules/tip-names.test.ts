import { expect, test } from 'vitest';
import { findName } from '../../src/server/features/tips/travellers-name.ts';

test.for([
  ['Will Baker', 'Take the tram, Mr Baker.', 'Baker'],
  ['Will Baker', 'mr. baker should take the tram', 'baker'],
  ['Will Baker', 'hi will take the tram', 'will'],
  ['Will Baker', 'Will, take the tram.', 'Will'],
  ['Will Baker', 'As I told Will last night, walk.', 'Will'],
  ['Will Baker', 'This is for will baker only', 'Will Baker'],
  ['Will Baker', 'It is near the Baker’s hotel.', 'Baker'],
  ['Will Baker', 'Will asked about trams. Take line 1.', 'Will'],
  ['Will Baker', 'Will’s hotel is near the tram.', 'Will'],
  ['Will Baker', 'Good Walks That Baker Liked', 'Baker'],
  ['Zé\u200blia Test', 'Zélia takes the tram.', 'Zélia'],
  ['Zélia Test', 'tell zelia to take the tram', 'zelia'],
  ['Ana Sousa-Lima', 'Lima should take the tram.', 'Lima'],
  ['Pat O’Brien', "Good luck, Ms O'Brien", 'Brien'],
  ['Li Wu', 'Thank you, Li!', 'Li'],
  ['May', 'Enjoy it, May.', 'May'],
  ['田中 花子', '田中さん、電車に乗ってください', '田中'],
  ['ليلى عبد الله', 'مرحبا ليلى خذي الترام', 'ليلى'],
])('a tip names %s: %s', ([name, text, found]) => expect(findName(text, name, 'Florence')).toBe(found));

test.for([
  ['Will Baker', 'You will need coins. Will it rain? Ask the baker.'],
  ['Will', 'Hello! Will you be there early? It will be busy.'],
  ['Will Baker', 'Change at Baker Street.'],
  ['Mark Long', 'Mark your ticket, as the queue is long.'],
  ['Mark Long', 'Long queues are common.'],
  ['Will Baker', 'Where You Will Find Taxis'],
  ['May Green', 'It may be green in May and June.'],
  ['Catarina da Silva', 'Walk down Rua de Santa Catarina to Casa da Música.'],
  ['Florence Price', 'Buses in Florence have one price.'],
  ['Dr Jo van der Berg 2', 'Dr Costa’s van stops at platform 2.'],
])('a tip does not name %s: %s', ([name, text]) => expect(findName(text, name, 'Florence')).toBeUndefined());
