import { useCallback } from 'react';
import useBookingStatus from '../../hooks/booking/useBookingStatus';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { CardSegment, VirtualList } from '../common';
import EmployerRow from './EmployerRow';

const getEmployerId = (employer) => employer.id;

/** Other props, `ref` included, go to the VirtualList. */
export default function EmployerRows({ fair, employers, ...listProps }) {
  const getBookingStatus = useBookingStatus(fair);
  const { openEmployer } = useFairNavigation(fair.id);
  const lastIndex = employers.length - 1;

  const renderRow = useCallback(
    ({ item: employer, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        <EmployerRow
          fair={fair}
          employer={employer}
          onPress={openEmployer}
          {...getBookingStatus(employer)}
        />
      </CardSegment>
    ),
    [fair, getBookingStatus, lastIndex, openEmployer],
  );

  return (
    <VirtualList
      data={employers}
      keyExtractor={getEmployerId}
      renderItem={renderRow}
      {...listProps}
    />
  );
}
