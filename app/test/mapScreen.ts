import { within } from '@testing-library/react-native';

export const card = (app) => app.getByTestId('status-card');

export const textsIn = (element) =>
  within(element)
    .getAllByText(/\w/)
    .map(({ props }) => props.children.replace(/\s/g, ' '));

export const viewAround = ({ lat, lng }, degrees) => ({
  south: lat - degrees,
  north: lat + degrees,
  west: lng - degrees,
  east: lng + degrees,
  zoom: 14,
});
