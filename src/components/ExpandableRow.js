import { useState } from 'react';
import { Divider } from './Card';
import { ExpandIndicator } from './ExpandIndicator';
import { Row, RowText } from './Row';
import { RowIcon } from './RowIcon';

export function ExpandableRow({ icon, tone, title, detail, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <RowIcon icon={icon} tone={tone} />
        <RowText title={title} detail={detail} />
        <ExpandIndicator isExpanded={isExpanded} />
      </Row>
      {isExpanded && <Divider />}
      {isExpanded && children}
    </>
  );
}
