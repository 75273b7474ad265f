import { useState, type ComponentProps, type ReactNode } from 'react';
import { strings } from '../../shared/strings';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { CategoryChoices, CHOICES_SHOWN } from './CategoryChoices';

/** Reaches the categories that a list of choices leaves out, if there are any. */
export function FindCategory({
  onChoose,
  ...choices
}: ComponentProps<typeof CategoryChoices>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (choices.categories.length <= CHOICES_SHOWN) return null;
  return (
    <>
      <Button kind="quiet" label={strings.categories.more} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet closesAtTop title={strings.categories.title} onClose={() => setOpen(false)}>
          <CategoryChoices
            {...choices}
            onChoose={id => {
              setOpen(false);
              onChoose(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
