import { formatBooth, joinDetails } from '../../utils/text';
import { CardSegment, EmployerLogo, ListRow, VirtualList } from '../common';

/**
 * One row for each employer of `booths`. `getDetail(employer, booth)` may add to its subtitle, and
 * `onPressEmployer` receives its id. Other props go to the VirtualList.
 */
export default function BoothList({ booths, getDetail, onPressEmployer, ...listProps }) {
  const rows = booths.flatMap((booth) => booth.employers.map((employer) => ({ booth, employer })));

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ employer }) => employer.id}
      renderItem={({ item: { booth, employer }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            title={employer.name}
            subtitle={joinDetails([formatBooth(employer.boothCode), getDetail?.(employer, booth)])}
            leading={<EmployerLogo name={employer.name} logoUrl={employer.logoUrl} size={40} />}
            onPress={() => onPressEmployer(employer.id)}
          />
        </CardSegment>
      )}
      {...listProps}
    />
  );
}
