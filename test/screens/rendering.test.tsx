import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import * as textFieldModule from '@/components/form/TextField';
import { RecordList } from '@/components/records/RecordList';
import { MemoryStorage } from '@/dev/memoryStorage';
import { buildField } from '@/dev/seed/sampleDefinitions';
import { DEFAULT_LIST_OPTIONS } from '@/domain/list/options';
import * as recordHooks from '@/hooks/useRecords';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createI18n } from '@/services/i18n/createI18n';
import { createLanguageStore } from '@/stores/languageStore';
import { LocalRecords } from '@/sync/localRecords';

import { createTeam } from '../support/backend';
import {
  buildDefinition,
  buildItem,
  buildList,
  buildRecord,
  DEFINITION,
  TICKET,
} from '../support/builders';
import { pressText, TestApp, typeText } from '../support/screens/testApp';

describe('in a list of 10,000 records', () => {
  async function renderList() {
    const documents = new Map(
      buildList(
        10_000,
        (index) =>
          [
            `r${index}`,
            buildRecord({
              id: `r${index}`,
              sequenceNumber: 10_000 - index,
              values: { summary: `Ticket ${index}` },
            }),
          ] as const
      )
    );
    const source = new LocalRecords(
      {
        getDocument: (id) => documents.get(id as never),
        getDocuments: () => [...documents.values()],
      },
      { userId: 'maya', getInitialStatusKey: () => 'new' }
    );
    const people = { currentUserId: 'maya', members: [], getUserName: String };
    const i18n = createI18n();
    // Each render of a row calls this hook once.
    const useRecordTitle = jest.spyOn(recordHooks, 'useRecordTitle');
    render(
      <RuntimeContext
        value={{ languageStore: createLanguageStore(new MemoryStorage(), i18n) } as never}
      >
        <I18nextProvider i18n={i18n}>
          <RecordList
            source={source}
            definition={DEFINITION}
            entityType={TICKET}
            people={people}
            options={DEFAULT_LIST_OPTIONS}
            onChangeOptions={jest.fn()}
            onOpenRecord={jest.fn()}
          />
        </I18nextProvider>
      </RuntimeContext>
    );
    await screen.findByText('Ticket 9');
    await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
    useRecordTitle.mockClear();
    return {
      documents,
      source,
      listRenderedTitles: () => useRecordTitle.mock.results.map(({ value }) => value),
    };
  }

  it('a save renders only its row', async () => {
    const { source, listRenderedTitles } = await renderList();

    await act(async () =>
      source.handleOutboxChange([{ queueIndex: 1, item: buildItem({ recordId: 'r3' }) }])
    );

    expect(listRenderedTitles()).toEqual(['Ticket 3']);
  });

  it('an incoming change renders only its row', async () => {
    const { documents, source, listRenderedTitles } = await renderList();
    const previous = documents.get('r5')!;
    documents.set('r5', { ...previous, sequenceNumber: 10_001 });

    await act(async () => source.handleServerChange(new Map([['r5', previous]])));

    expect(listRenderedTitles()).toEqual(['Ticket 5']);
  });
});

it('typing in a form of 40 fields renders only that field', async () => {
  const fields = buildList(40, (index) => buildField(`field_${index}`, `Field ${index}`, 'text'));
  const renderTextField = jest.spyOn(textFieldModule, 'TextField');
  await TestApp.launchProject(
    (await createTeam(buildDefinition({ fields, titleField: 'field_0' }))).editor
  );
  await pressText('New ticket');
  await screen.findByLabelText('Field 7');
  renderTextField.mockClear();

  await typeText('Field 7', 'a');
  await typeText('Field 7', 'ab');

  expect(new Set(renderTextField.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Field 7'])
  );
});
