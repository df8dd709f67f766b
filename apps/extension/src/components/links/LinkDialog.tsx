import type { FullClip } from '@cuepin/core'
import { CHANGE_LINK, oneClipHint, UNDO_CORRECTIONS, type LinkField } from '@cuepin/features/links'
import { RotateCcw, Unlink } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import { Button, Card, FormDialog, Hint, SwitchRow } from '@/components/ui'
import { LinkForm, useLinkForm } from './LinkForm'

/** Changes or removes the link of a clip that has one. */
export function LinkDialog({ clip, onClose }: { clip: FullClip; onClose: () => void }): ReactNode {
  const link = useLinkForm(clip.id)
  return (
    <FormDialog
      title={CHANGE_LINK.title}
      hasChanges={link.text !== ''}
      onDiscard={link.discard}
      onClose={onClose}
    >
      <LinkForm link={link} label={CHANGE_LINK.label} onSaved={onClose} />
      <ClipsToMove link={link} clip={clip} />
      {link.hasCorrections && (
        <Card>
          <SwitchRow
            icon={RotateCcw}
            {...UNDO_CORRECTIONS}
            isOn={link.options.undoCorrections}
            onChange={(undoCorrections) => link.choose({ undoCorrections })}
          />
        </Card>
      )}
      <Button
        variant="danger"
        icon={Unlink}
        disabled={link.isSaving}
        onClick={() => link.remove(onClose)}
      >
        {CHANGE_LINK.remove}
      </Button>
    </FormDialog>
  )
}

function ClipsToMove({ link, clip }: { link: LinkField; clip: FullClip }): ReactNode {
  if (link.scopes.length <= 1) return <Hint>{oneClipHint(clip)}</Hint>

  return (
    <Card role="radiogroup" aria-label="Clips to change">
      {link.scopes.map(({ scope, title, detail }) => (
        <RadioRow
          key={scope}
          name="clips"
          title={title}
          detail={detail}
          checked={scope === link.options.scope}
          onChange={() => link.choose({ scope })}
        />
      ))}
    </Card>
  )
}

function RadioRow({
  title,
  detail,
  ...input
}: ComponentProps<'input'> & { detail: string }): ReactNode {
  return (
    <label className="flex cursor-pointer items-center gap-3">
      <input type="radio" className="size-4 shrink-0 focus-visible:outline-offset-2" {...input} />
      <span className="flex flex-col">
        <span className="font-semibold">{title}</span>
        <span className="text-meta text-quiet">{detail}</span>
      </span>
    </label>
  )
}
