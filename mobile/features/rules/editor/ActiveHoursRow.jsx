import { EVERY_DAY } from '@ingle/domain/rules/schedule';
import { timeWindowSchema } from '@ingle/domain/timeWindow';
import { Clock } from '../../../components/icons';
import { TimeWindowEditor } from '../../../components/TimeWindowEditor';
import { describeActiveWindow } from '../wording/describeSchedule';
import { OptionalPartRow } from './OptionalPartRow';

const DEFAULT_WINDOW = { startTime: '22:00', endTime: '06:00', days: EVERY_DAY };

export function ActiveHoursRow({ activeWindow, onChange }) {
    return (
        <OptionalPartRow
            icon={Clock}
            title="Active hours"
            subtitle={activeWindow ? `Only ${describeActiveWindow(activeWindow)}` : 'Runs at any time'}
            isPresent={activeWindow !== null}
            initialValue={activeWindow ?? DEFAULT_WINDOW}
            schema={timeWindowSchema}
            sheetTitle="Active hours"
            sheetSubtitle="The rule runs only in these hours. If it is already true when they begin, it runs then."
            renderForm={(value, setValue) => <TimeWindowEditor value={value} onChange={setValue} />}
            onChange={onChange}
        />
    );
}
