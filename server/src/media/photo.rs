use std::io::Cursor;

use actix_multipart::form::tempfile::TempFile;
use anyhow::Context;
use image::codecs::jpeg::{JpegDecoder, JpegEncoder};
use image::{ImageDecoder, ImageEncoder, ImageFormat};
use rayon::{ThreadPool, ThreadPoolBuilder};
use tokio::sync::oneshot;

use crate::error::ApiError;

const MAX_PHOTO_SIDE_PIXELS: u32 = 1600;
const THUMBNAIL_SIDE_PIXELS: u32 = 400;
const THUMBNAIL_QUALITY: u8 = 80;
const DECODER_THREAD_COUNT: usize = 2;
const START_OF_SCAN_MARKER: [u8; 2] = [0xFF, 0xDA];
const END_OF_IMAGE_MARKER: [u8; 2] = [0xFF, 0xD9];
const INVALID_JPEG: ApiError =
    ApiError::UnsupportedMediaType("file must be a complete, decodable JPEG");

pub struct Photo {
    /// The upload, byte for byte.
    pub original: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Runs image work on its own threads. Waiting uploads stay on disk, so their number does not
/// affect memory. Tokio's blocking pool would spread the work over many threads, and the allocator
/// retains the memory of a decoded photo for each thread that has decoded one.
pub struct PhotoProcessor(ThreadPool);

impl PhotoProcessor {
    pub fn new() -> anyhow::Result<Self> {
        let pool = ThreadPoolBuilder::new()
            .num_threads(DECODER_THREAD_COUNT)
            // Without a handler, a panic in the decoder aborts the process.
            .panic_handler(|_| tracing::error!("photo processing panicked"))
            .build()?;
        Ok(Self(pool))
    }

    pub async fn process_upload(&self, upload: TempFile) -> Result<Photo, ApiError> {
        let (sender, receiver) = oneshot::channel();
        self.0.spawn(move || {
            // An error means that the request was cancelled.
            let _ = sender.send(read_photo(&upload));
        });
        receiver
            .await
            .context("photo processing ended without a result")?
    }
}

fn read_photo(upload: &TempFile) -> Result<Photo, ApiError> {
    let original = std::fs::read(&upload.file).context("cannot read the upload")?;
    let thumbnail = create_thumbnail(&original)?;
    Ok(Photo {
        original,
        thumbnail,
    })
}

/// Validates `jpeg` and returns an upright JPEG of at most `THUMBNAIL_SIDE_PIXELS` pixels a side.
fn create_thumbnail(jpeg: &[u8]) -> Result<Vec<u8>, ApiError> {
    // Check the header first: decoding allocates whatever size it declares.
    let mut header = JpegDecoder::new(Cursor::new(jpeg)).map_err(|_| INVALID_JPEG)?;
    let (width, height) = header.dimensions();
    if width.max(height) > MAX_PHOTO_SIDE_PIXELS {
        return Err(ApiError::ImageTooLarge(format!(
            "file must be at most {MAX_PHOTO_SIDE_PIXELS} pixels a side, got {width}x{height}"
        )));
    }
    if is_truncated(jpeg) {
        return Err(INVALID_JPEG);
    }
    let mut image =
        image::load_from_memory_with_format(jpeg, ImageFormat::Jpeg).map_err(|_| INVALID_JPEG)?;
    if width.max(height) > THUMBNAIL_SIDE_PIXELS {
        image = image.thumbnail(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS);
    }
    image.apply_orientation(header.orientation().map_err(|_| INVALID_JPEG)?);

    let mut thumbnail = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut thumbnail, THUMBNAIL_QUALITY);
    // Without its color profile, a wide-gamut photo looks duller as a thumbnail.
    if let Some(profile) = header.icc_profile().map_err(|_| INVALID_JPEG)? {
        encoder.set_icc_profile(profile).map_err(|_| INVALID_JPEG)?;
    }
    encoder
        .encode_image(&image.into_rgb8())
        .context("cannot encode the thumbnail")?;
    Ok(thumbnail)
}

/// The decoder pads a truncated scan without an error. Scan data never contains either marker, so
/// the file is complete if an end marker follows its last scan.
fn is_truncated(jpeg: &[u8]) -> bool {
    let last_marker = jpeg
        .windows(2)
        .rfind(|bytes| *bytes == START_OF_SCAN_MARKER || *bytes == END_OF_IMAGE_MARKER);
    last_marker != Some(&END_OF_IMAGE_MARKER)
}
