import { joinClasses } from '@cuepin/theme'
import { cva, type VariantProps } from 'class-variance-authority'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'

const button = cva(
  'inline-flex h-10 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-md font-semibold transition-colors enabled:active:opacity-70 disabled:opacity-40',
  {
    variants: {
      variant: {
        primary:
          'bg-accent px-4 text-onAccent focus-visible:outline-offset-2 enabled:hover:bg-accentSoft',
        secondary: 'border bg-raised px-3 enabled:hover:bg-line',
        plain: 'px-2.5 text-accentSoft enabled:hover:bg-raised',
        danger: 'border border-danger/30 bg-danger/10 px-3 text-danger enabled:hover:bg-danger/20',
        icon: 'w-10 text-quiet enabled:hover:bg-raised enabled:hover:text-ink aria-pressed:bg-accent/15 aria-pressed:!text-accentSoft'
      }
    },
    defaultVariants: { variant: 'secondary' }
  }
)

interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof button> {
  icon?: LucideIcon
  isBusy?: boolean
}

export function Button({
  variant,
  icon: Icon,
  isBusy,
  className,
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button type="button" className={joinClasses(button({ variant }), className)} {...props}>
      {isBusy ? <LoaderCircle size={17} className="animate-spin" /> : Icon && <Icon size={17} />}
      {children}
    </button>
  )
}

export function IconButton({ label, ...props }: ButtonProps & { label: string }): ReactNode {
  return <Button variant="icon" aria-label={label} title={label} {...props} />
}
