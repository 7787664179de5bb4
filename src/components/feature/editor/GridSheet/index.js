import Sheet from '../../../common/Sheet';
import GridChoice from '../GridChoice';

const GridSheet = ({onClose}) => (
  <Sheet
    title="Grid"
    subtitle="The size of a step. T marks triplets."
    onClose={onClose}>
    <GridChoice onChosen={onClose} />
  </Sheet>
);

export default GridSheet;
