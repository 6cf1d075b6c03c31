import { clsx } from 'clsx';
import { Form, NavLink } from 'react-router';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { UploadIndicator } from '../uploads/UploadIndicator';
import { Brand } from './Brand';

const GROUPS = [
  [
    { to: '/items', label: 'Items', icon: 'albums' },
    { to: '/recipes', label: 'Recipes', icon: 'restaurant' },
    { to: '/trainers', label: 'Trainers', icon: 'people' },
    { to: '/affirmations', label: 'Affirmations', icon: 'calendar' },
  ],
  [
    { to: '/import', label: 'Import', icon: 'cloudUpload' },
    { to: '/health', label: 'Library health', icon: 'pulse' },
    { to: '/activity', label: 'Activity', icon: 'time' },
  ],
] as const;

export function Sidebar({ email, onLeave }: { email: string; onLeave?(): void }) {
  return (
    <div className="flex h-full flex-col gap-3 overflow-auto bg-card p-3">
      <div className="px-2 pt-3 lg:pt-5">
        <Brand />
      </div>
      <nav aria-label="Console" className="grow divide-y">
        {GROUPS.map((entries) => (
          <div key={entries[0].to} className="space-y-0.5 py-3">
            {entries.map(({ to, label, icon }) => (
              <NavLink
                key={to}
                to={to}
                onClick={onLeave}
                className={({ isActive }) =>
                  clsx(
                    'flex min-h-11 items-center gap-3 rounded-full px-4 font-semibold',
                    isActive ? 'bg-accent-tint text-accent-ink' : 'hover:bg-raised',
                  )
                }>
                {({ isActive }) => (
                  <>
                    <Icon name={isActive ? `${icon}Filled` : icon} />
                    {label}
                  </>
                )}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <UploadIndicator />
      {/* Signing out is a navigation, so a form with unsaved work gets to ask first. */}
      <Form
        method="post"
        action="/sign-out"
        onSubmit={onLeave}
        className="flex items-center rounded-lg bg-page py-1.5 pr-1 pl-3.5">
        <p className="min-w-0 grow text-sm">
          <span className="block text-xs text-muted">Signed in as</span>
          <span className="block truncate font-semibold" title={email}>
            {email}
          </span>
        </p>
        <IconButton type="submit" label="Sign out" icon="logOut" />
      </Form>
    </div>
  );
}
