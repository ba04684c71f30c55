import type { Contact } from '../../domain/catalog';

export function formatContactName({ name, region }: Contact): string {
  return region ? `${name}, ${region}` : name;
}
