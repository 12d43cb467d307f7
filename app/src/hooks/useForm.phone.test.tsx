import { act, renderHook } from '@testing-library/react-native';
import { parseInput } from '@quotation/domain/schemas/parse';
import { productPatchSchema } from '@quotation/domain/schemas/product';
import { useForm } from './useForm';

const save = async (values, number) =>
  parseInput(productPatchSchema, { name: values.name, price: number('price', 'price', 'Price') });

test('every bad field is marked at once and keeps its text, until it is retyped', async () => {
  const { result } = renderHook(() => useForm({ name: '', price: '12abc' }));
  await act(() => result.current.submit(save));
  expect(result.current.errors).toEqual({ name: 'Name is required', price: 'Price is not a number' });
  expect(result.current.values.price).toBe('12abc');

  act(() => result.current.set('price', '1,250'));
  expect(result.current.errors).toEqual({ name: 'Name is required' });
  act(() => result.current.set('name', 'Tile'));
  expect(result.current.dirty).toBe(true);
  await act(() => result.current.submit(save));
  expect(result.current).toMatchObject({ dirty: false, failure: null });
});
