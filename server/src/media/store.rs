use std::collections::HashSet;
use std::io;
use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, bail};
use futures_util::TryStreamExt;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{Error, GetResult, ObjectStore, ObjectStoreExt, Result, RetryConfig};
use url::Url;
use uuid::Uuid;

use super::get_stamp_id;
use super::photo::Photo;

const S3_RETRY_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Copy)]
pub enum Rendition {
    Original,
    Thumbnail,
}

impl Rendition {
    fn get_suffix(self) -> &'static str {
        match self {
            Self::Original => ".original.jpg",
            Self::Thumbnail => ".thumbnail.jpg",
        }
    }
}

/// The photo keys of one account in the store.
pub struct PhotoListing {
    /// Keys with at least one rendition.
    pub all_keys: HashSet<String>,
    /// Keys with both renditions.
    pub complete_keys: HashSet<String>,
}

/// Stores each photo as `{user id}/{photo key}.{rendition}.jpg`.
pub struct MediaStore {
    objects: Arc<dyn ObjectStore>,
    local_directory: Option<PathBuf>,
}

impl MediaStore {
    /// Opens a `file://` directory, creating it if needed, or an `s3://` bucket that the `AWS_*`
    /// environment variables describe.
    pub fn open(url: &str) -> anyhow::Result<Self> {
        let url = Url::parse(url).context("expected a file:// or s3:// URL")?;
        match url.scheme() {
            "file" => {
                let directory = url
                    .to_file_path()
                    .ok()
                    .context("expected file:///absolute/path")?;
                std::fs::create_dir_all(&directory).context("cannot create the directory")?;
                // Without fsync, a power loss can drop a photo whose upload was acknowledged.
                let store = LocalFileSystem::new_with_prefix(&directory)?.with_fsync(true);
                Ok(Self {
                    objects: Arc::new(store),
                    local_directory: Some(directory),
                })
            }
            "s3" => {
                let bucket = AmazonS3Builder::from_env()
                    .with_url(url.as_str())
                    .with_retry(RetryConfig {
                        retry_timeout: S3_RETRY_TIMEOUT,
                        ..RetryConfig::default()
                    })
                    .build()?;
                let prefix = Path::from_url_path(url.path())?;
                Ok(Self {
                    objects: Arc::new(PrefixStore::new(bucket, prefix)),
                    local_directory: None,
                })
            }
            scheme => bail!("expected the scheme file or s3, got {scheme}"),
        }
    }

    pub async fn put_photo(&self, user_id: Uuid, photo_key: &str, photo: Photo) -> Result<()> {
        let original_path = build_path(user_id, photo_key, Rendition::Original);
        let thumbnail_path = build_path(user_id, photo_key, Rendition::Thumbnail);
        let (original, thumbnail) = tokio::join!(
            self.objects.put(&original_path, photo.original.into()),
            self.objects.put(&thumbnail_path, photo.thumbnail.into()),
        );
        original.and(thumbnail).map(drop)
    }

    pub async fn get_photo(
        &self,
        user_id: Uuid,
        photo_key: &str,
        rendition: Rendition,
    ) -> Result<Option<GetResult>> {
        allow_not_found(
            self.objects
                .get(&build_path(user_id, photo_key, rendition))
                .await,
        )
    }

    /// Deleting a missing photo succeeds.
    pub async fn delete_photo(&self, user_id: Uuid, photo_key: &str) -> anyhow::Result<()> {
        for rendition in [Rendition::Original, Rendition::Thumbnail] {
            let path = build_path(user_id, photo_key, rendition);
            allow_not_found(self.objects.delete(&path).await)?;
            self.delete_staging_file(&path).await?;
        }
        Ok(())
    }

    /// A crash during a local write leaves `{path}#1`, which `LocalFileSystem` neither lists nor
    /// deletes. The suffix is always 1, because each photo key is written once.
    async fn delete_staging_file(&self, path: &Path) -> io::Result<()> {
        let Some(directory) = &self.local_directory else {
            return Ok(());
        };
        match tokio::fs::remove_file(directory.join(format!("{path}#1"))).await {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }

    pub async fn list_user_ids(&self) -> Result<Vec<Uuid>> {
        let directories = self
            .objects
            .list_with_delimiter(None)
            .await?
            .common_prefixes;
        let names = directories.iter().filter_map(Path::filename);
        Ok(names.filter_map(|name| name.parse().ok()).collect())
    }

    pub async fn list_photos(&self, user_id: Uuid) -> Result<PhotoListing> {
        let directory = Path::from(user_id.to_string());
        let objects: Vec<_> = self.objects.list(Some(&directory)).try_collect().await?;
        let collect_keys = |rendition: Rendition| -> HashSet<String> {
            objects
                .iter()
                .filter_map(|object| {
                    object
                        .location
                        .filename()?
                        .strip_suffix(rendition.get_suffix())
                })
                .filter(|photo_key| get_stamp_id(photo_key).is_some())
                .map(str::to_owned)
                .collect()
        };
        let original_keys = collect_keys(Rendition::Original);
        let thumbnail_keys = collect_keys(Rendition::Thumbnail);
        Ok(PhotoListing {
            all_keys: &original_keys | &thumbnail_keys,
            complete_keys: &original_keys & &thumbnail_keys,
        })
    }
}

fn build_path(user_id: Uuid, photo_key: &str, rendition: Rendition) -> Path {
    Path::from(format!("{user_id}/{photo_key}{}", rendition.get_suffix()))
}

fn allow_not_found<T>(result: Result<T>) -> Result<Option<T>> {
    match result {
        Err(Error::NotFound { .. }) => Ok(None),
        result => result.map(Some),
    }
}
