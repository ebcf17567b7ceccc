import { AppText, NumberBadge, Row, Stack } from '../../components/ui/index.js';

export function NumberedList({ texts }) {
  return texts.map((text, index) => (
    <Row key={text} gap="md">
      <NumberBadge number={index + 1} />
      <Stack fill>
        <AppText>{text}</AppText>
      </Stack>
    </Row>
  ));
}
