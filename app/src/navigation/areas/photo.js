import PhotoSearchScreen from '../../screens/photo/PhotoSearchScreen';

export default {
  PhotoSearch: { component: PhotoSearchScreen, path: 'photo-search', tab: 'Search' },
};
