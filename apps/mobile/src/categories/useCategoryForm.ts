import { zodResolver } from '@hookform/resolvers/zod';
import { createCategoryRequestSchema, type Category } from '@tuckaway/contract';
import { useForm } from 'react-hook-form';

const formSchema = createCategoryRequestSchema.pick({ name: true, icon: true });

export type CategoryValues = Pick<Category, 'name' | 'icon'>;
export type CategoryForm = ReturnType<typeof useCategoryForm>;

/** The form outlives its sheet, so closing the sheet keeps what was typed. */
export function useCategoryForm({ name, icon }: CategoryValues) {
  return useForm({ resolver: zodResolver(formSchema), values: { name, icon } });
}
